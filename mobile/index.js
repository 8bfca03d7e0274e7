import '@/i18n/polyfills';
import './global.css';
import { registerRootComponent } from 'expo';
import App from '@/root/App';

registerRootComponent(App);
