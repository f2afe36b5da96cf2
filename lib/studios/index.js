import {aiStudio} from './ai';
import {layoutStudio} from './layout';
import {photoStudio} from './photo';
import {sketchStudio} from './sketch';
import {vectorStudio} from './vector';

export const STUDIOS = [
  sketchStudio,
  {...photoStudio, panels: [...photoStudio.panels, ...aiStudio.panels]},
  vectorStudio,
  layoutStudio,
  aiStudio,
];
