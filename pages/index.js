import dynamic from 'next/dynamic';
import Head from 'next/head';

import {loadSkia} from '../dev/browser/load-skia';

const BrowserApp = dynamic(
  async () => {
    await loadSkia();
    const {createBrowserApp} = await import('../dev/browser-entry');
    return createBrowserApp();
  },
  {ssr: false},
);

export default function IndexPage() {
  return (
    <>
      <Head>
        <title>Deckle</title>
      </Head>
      <BrowserApp />
    </>
  );
}
