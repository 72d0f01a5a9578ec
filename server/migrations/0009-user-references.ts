export const userReferences = `
  -- Without these, deleting a test reads each table once for every address that never registered.
  create index on operations (user_id);
  create index on grades (graded_by);
  create index on admin_actions (admin_id);
`;
