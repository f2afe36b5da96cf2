import {BRUSH_SIZE_RANGE} from '../sketch-store';

const TARGET_OPTIONS = [
  {value: 'none', label: 'Nothing'},
  {value: 'size', label: 'Size'},
  {value: 'opacity', label: 'Opacity'},
  {value: 'flow', label: 'Flow'},
  {value: 'sizeAndOpacity', label: 'Size and opacity'},
  {value: 'sizeAndFlow', label: 'Size and flow'},
];

const TIP_OPTIONS = [
  {value: 'round', label: 'Round'},
  {value: 'chisel', label: 'Chisel'},
  {value: 'rough', label: 'Rough'},
  {value: 'bristle', label: 'Bristles'},
  {value: 'spray', label: 'Spray'},
];

function createPercentControl(field, label, {min = 0, max = 100} = {}) {
  return {field, label, min, max, unit: '%', factor: 100};
}

/** The brush editor's sections. A slider shows the value of `field` times `factor`. */
export const BRUSH_SECTIONS = [
  {
    title: 'Paint',
    controls: [
      {field: 'size', label: 'Size', unit: ' px', ...BRUSH_SIZE_RANGE},
      createPercentControl('opacity', 'Opacity', {min: 1}),
      createPercentControl('flow', 'Flow', {min: 5}),
    ],
  },
  {
    title: 'Stylus',
    controls: [
      {
        field: 'pressureMap',
        label: 'Pressure changes',
        options: TARGET_OPTIONS,
      },
      {
        field: 'tiltMap',
        label: 'Tilt changes',
        options: [...TARGET_OPTIONS, {value: 'shading', label: 'Side shading'}],
      },
      {
        field: 'rollMap',
        label: 'Barrel roll changes',
        options: [...TARGET_OPTIONS, {value: 'angle', label: 'Tip angle'}],
      },
      createPercentControl('minSize', 'Smallest size', {min: 1}),
    ],
  },
  {
    title: 'Tip',
    controls: [
      {field: 'tip', label: 'Shape', options: TIP_OPTIONS},
      createPercentControl('hardness', 'Hardness'),
      createPercentControl('roundness', 'Roundness', {min: 10}),
      {field: 'angleDeg', label: 'Angle', unit: '°', min: 0, max: 180},
      createPercentControl('spacing', 'Spacing', {min: 2, max: 200}),
      createPercentControl('scatter', 'Scatter', {max: 200}),
    ],
  },
  {
    title: 'Texture',
    controls: [
      createPercentControl('grain', 'Paper grain'),
      createPercentControl('grainScale', 'Grain size', {min: 50, max: 800}),
      createPercentControl('wetEdge', 'Wet edge', {max: 90}),
    ],
  },
];
