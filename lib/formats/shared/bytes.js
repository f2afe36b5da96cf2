export {createDataView, hasSignature} from '../../runtime';
