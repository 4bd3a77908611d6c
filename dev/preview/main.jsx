import { createRoot } from 'react-dom/client';
import App from '../../App';
import './page.css';
import { createPreviewServices } from './previewServices';

const services = createPreviewServices(
  new URLSearchParams(window.location.search),
);

createRoot(document.getElementById('root')).render(<App services={services} />);
