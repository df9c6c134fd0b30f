/** The seeded accounts. Their addresses reach nobody: codes go to the mail stand-in. */
export const LOGINS = {
  owner: { email: 'marta@example.com', name: 'Marta Silva', role: 'Owner' },
  manager: { email: 'rui@example.com', name: 'Rui Almeida', role: 'Manager' },
  provider: { email: 'ines@example.com', name: 'Inês Costa', role: 'Cleaner, three apartments' },
  greeter: { email: 'tomas@example.com', name: 'Tomás Reis', role: 'Provider who may read messages' },
  newcomer: { email: 'sofia@example.com', name: 'Sofia Marin', role: 'Owner of an empty workspace' },
  pending: { email: 'paul@example.com', name: 'Paul Girard', role: 'Waiting for approval' },
};
