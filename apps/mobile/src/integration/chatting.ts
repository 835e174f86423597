import { describeContent } from '../chat/chat-words';
import { shapeFeed } from '../chat/feed';
import { chatItemsOf } from '../chat/outgoing';

/** What the phone's chat would show on opening, oldest first. */
export function feedOf({ app: { chat, outbox }, circle }, kind) {
  const feed = shapeFeed({
    loaded: chat.open(circle.id).store.getState(),
    acknowledged: chat.outgoing.acknowledgedOf(circle.id).getState().items,
    unsent: chatItemsOf(outbox.store.getState().items, circle.id),
    myId: circle.myId,
  });
  return feed.filter((item) => item.kind === kind).reverse();
}

export const messagesOf = (phone) => feedOf(phone, 'message');
export const textsOf = (phone) =>
  messagesOf(phone).map(({ message }) => describeContent(message.content));
export const chatNoticesOf = (phone) =>
  phone.ports.notifier.shown.filter(({ channel }) => channel === 'chat');

/** Sends each text, and gives the last one's id. */
export async function say(phone, ...texts) {
  const ids = texts.map((text) => phone.app.chat.sendText(phone.circle.id, text));
  await phone.settle();
  return ids.at(-1);
}

export const PLAIN_FILE = /^(RIFF|.PNG\r\n)/;
export const asText = (bytes) => Buffer.from(bytes).toString('latin1');
export const plainFilesOn = ({ ports }) =>
  [...ports.files.contents.values()].filter((file) => PLAIN_FILE.test(asText(file)));
export const attachmentOn = (phone) => messagesOf(phone).at(-1).message.content.mediaRef;
export const openOn = async (phone) =>
  asText(await phone.app.chat.media.open(phone.circle.id, attachmentOn(phone)));
