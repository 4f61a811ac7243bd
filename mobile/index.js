import { registerRootComponent } from 'expo';
import App from './App';
// Defines the background location task, which the system may start without any screen.
import './src/services/duty/sharing';

registerRootComponent(App);
