export default class FeedStore {}
