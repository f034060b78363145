import { createRoot } from 'react-dom/client';
import { BackHandler } from 'react-native';
import { App } from '../../App';
import './preview.css';
import { createPreviewServices } from './previewServices';

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => {} });

const services = await createPreviewServices();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
