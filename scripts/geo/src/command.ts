import { parseArgs } from 'node:util';

/** Calls `action` with the value of `--municipalities`, and prints a failure without its stack. */
export async function runCommand(action: (shapefilePath?: string) => Promise<void>): Promise<void> {
  try {
    const { values } = parseArgs({ options: { municipalities: { type: 'string' } } });
    await action(values.municipalities);
  } catch (error) {
    console.error(String(error));
    process.exitCode = 1;
  }
}
