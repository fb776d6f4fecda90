/** Lower-cases and drops accents and punctuation, on which recognizers differ: "That's" is "thats". */
export function splitIntoWords(transcript: string): string[] {
  return transcript
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}
