export {default as NewDocumentScreen} from './NewDocumentScreen';
