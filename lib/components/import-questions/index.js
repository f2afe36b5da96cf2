export {useImportQuestions} from './use-import-questions';
