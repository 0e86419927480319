import { expect, onTestFinished, test, vi } from 'vitest';
import { openNodeSql } from '../../../../dev/handheld/node-sql';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

function openSql() {
  const sql = openNodeSql();
  onTestFinished(() => sql.close());
  return sql;
}

const insertSetting = (connection, key) => connection.run("INSERT INTO settings VALUES (?, 'null')", [key]);

test('a scan runs before the tasks that were queued ahead of it', async () => {
  const database = await Database.open(openSql());
  const order = [];
  const priorities = ['background', 'background', 'interactive', 'scan'] as const;
  await Promise.all(priorities.map((priority) => database.runExclusive(priority, async () => order.push(priority))));
  expect(order).toEqual(['background', 'scan', 'interactive', 'background']);
});

test('concurrent transactions both commit', async () => {
  const database = await Database.open(openSql());
  const insertKey = (key) => database.runTransaction('scan', (connection) => insertSetting(connection, key));
  await Promise.all([insertKey('a'), insertKey('b')]);
  expect(await database.queryRows('scan', 'SELECT key FROM settings')).toEqual([{ key: 'a' }, { key: 'b' }]);
});

test('a failed transaction stores nothing and runs no afterCommit callback', async () => {
  const database = await Database.open(openSql());
  const callback = vi.fn();
  const transaction = database.runTransaction('scan', async (connection) => {
    await insertSetting(connection, 'a');
    connection.afterCommit(callback);
    await insertSetting(connection, 'a');
  });
  await expect(transaction).rejects.toThrow('UNIQUE');
  expect(await database.queryRows('scan', 'SELECT key FROM settings')).toEqual([]);
  expect(callback).not.toHaveBeenCalled();
});

test('close waits for the write in progress', async () => {
  const sql = openSql();
  const database = await Database.open(sql);
  void database.runTransaction('scan', (connection) => insertSetting(connection, 'a'));
  await database.close();
  expect(await sql.all('SELECT key FROM settings', [])).toEqual([{ key: 'a' }]);
});

test('a database from a newer app is refused', async () => {
  const sql = openSql();
  await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(Database.open(sql)).rejects.toThrow('is newer than');
});
