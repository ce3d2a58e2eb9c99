import { database, withCopy } from './database';
import { files } from './files';
import { migrate, MIGRATIONS, NewerDatabaseError } from './migrations';

beforeAll(() => migrate(database));

it('keeps overlapping transactions apart, and rolls back only the one that fails', async () => {
  await database.exec('CREATE TABLE notes (text TEXT)');
  const write = (text: string, fails: boolean) =>
    database.transaction(async (tx) => {
      await tx.run('INSERT INTO notes VALUES (?)', [text]);
      await new Promise((resolve) => setTimeout(resolve, 1));
      if (fails) throw new Error('Failed');
    });
  await Promise.allSettled([
    write('a', false),
    write('b', true),
    database.run("INSERT INTO notes VALUES ('c')"),
    write('d', false),
  ]);
  expect(await database.all('SELECT text FROM notes')).toEqual([{ text: 'a' }, { text: 'c' }, { text: 'd' }]);
});

it('applies each migration once and whole, and refuses a newer database', async () => {
  await withCopy(await database.serialize(), async (copy) => {
    const added = 'CREATE TABLE later (id INTEGER)';
    await expect(migrate(copy, [...MIGRATIONS, `${added}; NOT SQL`])).rejects.toThrow();
    expect(await migrate(copy, [...MIGRATIONS, added])).toBe(MIGRATIONS.length);
    expect(await migrate(copy, [...MIGRATIONS, added])).toBe(MIGRATIONS.length + 1);
    await expect(migrate(copy)).rejects.toBeInstanceOf(NewerDatabaseError);
  });
});

it('touches no file outside the workspace', async () => {
  await expect(files.remove('sessions/../..')).rejects.toThrow('outside the workspace');
});
