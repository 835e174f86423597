import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { createStore, useStore } from 'zustand';
import { assembleDemoFamily, discardHalfAFamily } from './demo-family';
import { PhoneControls } from './PhoneControls';
import { PHONE_NAMES, type PreviewPhones } from './preview-phone';

const query = new URLSearchParams(location.search);
const size = { width: query.get('width') ?? 375, height: query.get('height') ?? 720 };
const started = createStore<Partial<PreviewPhones>>(() => ({}));
const status = createStore(() => 'Starting the phones…');

window.addPhone = async (name, phone) => {
  started.setState({ [name]: phone });
  const { Ada, Ben, Cleo, New } = started.getState();
  if (!Ada || !Ben || !Cleo || !New) return;
  const phones = { Ada, Ben, Cleo, New };
  try {
    await assembleDemoFamily(phones);
    window.phones = phones;
    status.setState('Four phones, each with its own storage, on the real server.');
  } catch (error) {
    console.error(error);
    status.setState('Could not set up the demo family. Is the server running?');
  }
};

function startOver(): void {
  localStorage.clear();
  document.body.replaceChildren();
  location.reload();
}

function Workbench(): ReactNode {
  const phones = useStore(started);
  return (
    <>
      <header>
        <h1>Homeport preview</h1>
        <span>{useStore(status)}</span>
        <button onClick={startOver}>Start over</button>
        {query.has('no-tiles') ? (
          <a href="?">With map tiles</a>
        ) : (
          <a href="?no-tiles">Without map tiles</a>
        )}
      </header>
      <div className="phones">
        {PHONE_NAMES.map((name) => (
          <section key={name} aria-label={name}>
            <h2>{name}</h2>
            <iframe name={name} title={name} src={`./phone.html${location.search}`} {...size} />
            {phones[name] && <PhoneControls phone={phones[name]} />}
          </section>
        ))}
      </div>
    </>
  );
}

discardHalfAFamily();
createRoot(document.body.appendChild(document.createElement('main'))).render(<Workbench />);
