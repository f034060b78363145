import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import './preview.css';
import { createPreviewServices } from './previewServices';

const services = await createPreviewServices();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
