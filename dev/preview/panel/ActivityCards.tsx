import type { ReactNode } from 'react';

import type { OpenedLink, Share } from '../../simulator/PhoneState';
import type { SimulatedPhone } from '../../simulator/SimulatedPhone';
import { useObservableState } from '../useObservableState';
import { Card } from './controls';

const APP_NAMES = { dialer: 'Phone', mail: 'Mail', webPage: 'Browser' };

function describeLink(link: OpenedLink): string {
  switch (link.kind) {
    case 'settings':
      return 'Settings: change the permission answers above';
    case 'maps':
      return `Maps: ${link.destination.name}`;
    default:
      return `${APP_NAMES[link.kind]}: ${link.target}`;
  }
}

function SharedContent({ share }: { share: Share }): ReactNode {
  return share.kind === 'image' ? (
    <figure className="entry">
      <img src={share.imageUri} alt="Shared card" />
      <figcaption>{share.text}</figcaption>
    </figure>
  ) : (
    <a
      className="entry"
      download={share.fileName}
      href={`data:application/gpx+xml,${encodeURIComponent(share.content)}`}
    >
      <strong>{share.fileName}</strong>
      Save the file
    </a>
  );
}

/** What the app handed to the operating system. */
export function ActivityCards({ phone }: { phone: SimulatedPhone }): ReactNode {
  const state = useObservableState(phone);
  const share = state.shares.at(-1);
  const link = state.openedLinks.at(-1);
  const copiedText = state.copiedTexts.at(-1);
  return (
    <>
      <Card icon="notifications-outline" title="Notifications">
        {state.notifications.length === 0 && <p className="hint">Alerts appear here.</p>}
        <ol>
          {state.notifications
            .map(({ title, body }, index) => (
              <li key={index} className="entry">
                <strong>{title}</strong>
                {body}
              </li>
            ))
            .reverse()}
        </ol>
      </Card>
      <Card icon="share-outline" title="Share sheet">
        {share ? <SharedContent share={share} /> : <p className="hint">Shares appear here.</p>}
      </Card>
      {(link || copiedText) && (
        <Card icon="open-outline" title="Other apps">
          {link && <p className="entry">{describeLink(link)}</p>}
          {copiedText && <p className="entry">Clipboard: {copiedText}</p>}
        </Card>
      )}
      {state.reportedErrors.length > 0 && (
        <Card icon="bug-outline" title="Last crash report">
          <p className="entry">{String(state.reportedErrors.at(-1))}</p>
        </Card>
      )}
    </>
  );
}
