import { SAMPLES_PER_LABEL, type SymbolSample } from '@whiteboard/handwriting';
import { database } from './database';

/** Oldest first. */
export function listSamples(): Promise<SymbolSample[]> {
  return database.all<SymbolSample>('SELECT label, shape FROM symbolSamples ORDER BY id');
}

/** They take the place of any from the same line, so that a corrected answer teaches nothing wrong. */
export function saveSamples(lineKey: string, samples: readonly SymbolSample[]): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run('DELETE FROM symbolSamples WHERE lineKey = ?', [lineKey]);
    for (const { label, shape } of samples)
      await tx.run('INSERT INTO symbolSamples (lineKey, label, shape) VALUES (?, ?, ?)', [
        lineKey,
        label,
        shape,
      ]);
    await tx.run(
      `DELETE FROM symbolSamples WHERE id IN (
         SELECT id FROM (SELECT id, row_number() OVER (PARTITION BY label ORDER BY id DESC) AS age FROM symbolSamples)
         WHERE age > ?)`,
      [SAMPLES_PER_LABEL],
    );
  });
}
