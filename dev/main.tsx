import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { startPipeline } from '../src/services/startPipeline';
import { exposeControls } from './preview/controls';
import { createPreviewDevice } from './preview/device/createPreviewDevice';
import { IframePlayer } from './preview/device/IframePlayer';

const { device, controls } = await createPreviewDevice();
const services = { ...device, ...startPipeline(device) };

exposeControls(controls);
createRoot(document.getElementById('root')!).render(
  <App services={services} Player={IframePlayer} />,
);
