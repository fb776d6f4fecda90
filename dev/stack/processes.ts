import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

/** Runs `commands` until one exits or Ctrl-C is pressed, then ends the rest and this process. */
export function runUntilFirstExit(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    killTimeout: 5000,
    prefixColors: ['auto'],
    successCondition: 'first',
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}
