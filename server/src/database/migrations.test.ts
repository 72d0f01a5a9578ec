import { Client } from 'pg';
import { createScratchDatabase } from '../../../dev/databases';
import { migrations } from '../../migrations';

const names = Object.keys(migrations);

/** Stores rows in the schema as it was before one migration, applies the rest, and queries. */
async function upgrade({ before, store, query }: Record<'before' | 'store' | 'query', string>) {
  const scratch = await createScratchDatabase();
  const client = new Client(scratch.url);
  await client.connect();
  try {
    for (const step of Object.values(migrations).toSpliced(names.indexOf(before), 0, store)) {
      await client.query(step);
    }
    return (await client.query({ text: query, rowMode: 'array' })).rows;
  } finally {
    await client.end();
    await scratch.drop();
  }
}

test('a started attempt is given the end that its schedule has', async () => {
  const rows = await upgrade({
    before: '0008-attempt-ends',
    store: `
      insert into institutions (name) values ('Ridgeway');
      insert into users (institution_id, email) select id, 'asha@ridgeway.test' from institutions;
      insert into tests (
        institution_id, title, kind, outline, sections, window_start, window_end, duration_min,
        camera_required, face_check_required, proctor_required
      )
      select id, title, kind, outline::jsonb, '[]', now(), now(), 30, false, false, false
      from institutions, (values
        ('all timed', 'sectional', '[{"timeLimitMin": 5}, {"timeLimitMin": 10}]'),
        ('capped', 'sectional', '[{"timeLimitMin": 45}]'),
        ('full', 'full', '[{"timeLimitMin": 5}]'),
        ('mixed', 'sectional', '[{"timeLimitMin": 5}, {"timeLimitMin": null}]')
      ) as given (title, kind, outline);
      insert into attempts (test_id, user_id, state, assigned_at, started_at, deadline)
      select tests.id, users.id, 'in_progress', now(), now(), now() + '30 min' from tests, users`,
    query: `
      select title, (ends_at - started_at)::text from attempts join tests on tests.id = test_id
      order by title`,
  });

  expect(rows).toEqual([
    ['all timed', '00:15:00'],
    ['capped', '00:30:00'],
    ['full', '00:30:00'],
    ['mixed', '00:30:00'],
  ]);
});
