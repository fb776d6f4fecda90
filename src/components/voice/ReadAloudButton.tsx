export function ReadAloudButton(_props: { messageId: string; content: string }): null {
  return null;
}
