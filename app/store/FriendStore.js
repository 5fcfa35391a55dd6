export default class FriendStore {}
