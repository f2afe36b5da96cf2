export {default as AccountScreen} from './AccountScreen';
