export function DictationButton(_props: {
  value: string;
  onChangeText: (text: string) => void;
  maxLength: number;
}): null {
  return null;
}
