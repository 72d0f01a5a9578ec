export const tests = `
  create table tests (
    id uuid primary key default gen_random_uuid(),
    institution_id uuid not null references institutions,
    -- Rises with each edit.
    version integer not null default 1,
    published boolean not null default false,
    title text not null,
    kind text not null check (kind in ('sectional', 'full')),
    window_start timestamptz not null,
    window_end timestamptz not null,
    duration_min integer not null check (duration_min between 1 and 600),
    camera_required boolean not null,
    face_check_required boolean not null,
    proctor_required boolean not null,
    proctor_code_hash bytea,
    -- Sections with their questions and keys, in order: always read and written whole.
    sections jsonb not null,
    -- Derived from sections, so that lists need not read them.
    outline jsonb not null,
    check (not published or window_start < window_end)
  );
  create index on tests (institution_id, window_start);
`;
