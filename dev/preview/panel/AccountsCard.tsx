import type { ReactNode } from 'react';

import accounts from '../../demo/accounts.json';
import { Card } from './controls';

export function AccountsCard(): ReactNode {
  return (
    <Card icon="key-outline" title="Demo logins">
      {Object.values(accounts).map(({ email, password }) => (
        <p key={email} className="row login">
          <span>{email}</span>
          <span className="hint">{password}</span>
        </p>
      ))}
    </Card>
  );
}
