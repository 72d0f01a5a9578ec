export interface TransportTables {
  operations: {
    opId: string;
    userId: string | null;
    fingerprint: Buffer;
    sealedOutcome: Buffer;
    createdAt: Date;
  };
}
