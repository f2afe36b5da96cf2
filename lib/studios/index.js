import {layoutStudio} from './layout';
import {photoStudio} from './photo';
import {sketchStudio} from './sketch';
import {vectorStudio} from './vector';

export const STUDIOS = [sketchStudio, photoStudio, vectorStudio, layoutStudio];
