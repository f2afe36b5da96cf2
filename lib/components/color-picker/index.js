export {default as ColorPicker} from './ColorPicker';
export {default as GradientTrack} from './GradientTrack';
