import '@/i18n/polyfills';
import '@/platform/sharedChunks';
import './global.css';
import { registerRootComponent } from 'expo';
import App from '@/root/App';

registerRootComponent(App);
