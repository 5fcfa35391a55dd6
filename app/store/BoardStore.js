export default class BoardStore {
  stop() {}
}
