import App from '../App';
import {createBrowserServices} from './browser/browser-services';

/** Resolves to the root component of the browser preview. */
export async function createBrowserApp() {
  const services = await createBrowserServices();
  return function BrowserApp() {
    return <App services={services} />;
  };
}
