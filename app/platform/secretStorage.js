import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

export default { read: getItemAsync, write: setItemAsync, remove: deleteItemAsync }
