import mapshaper from 'mapshaper';

/**
 * Runs `commands` on in-memory `inputFiles` (JSON values or buffers, by file name) and parses the
 * `output.json` that they write.
 */
export async function runMapshaper<Output>(
  commands: string[],
  inputFiles: Record<string, object>,
): Promise<Output> {
  const serializedFiles = Object.entries(inputFiles).map(
    ([name, content]) =>
      [name, Buffer.isBuffer(content) ? content : JSON.stringify(content)] as const,
  );
  const outputFiles = await mapshaper.applyCommands(
    ['-quiet', ...commands].join(' '),
    Object.fromEntries(serializedFiles),
  );
  return JSON.parse(String(outputFiles['output.json'])) as Output;
}
