export const AI_TOOLS = {
  denoise: {
    label: 'Denoise',
    icon: 'grain',
    description: 'Removes grain and color speckles.',
    strengthLabel: 'Strength',
    defaultStrength: 100,
  },
  deblur: {
    label: 'Deblur',
    icon: 'blur-off',
    description: 'Recovers camera shake and missed focus.',
    strengthLabel: 'Strength',
    defaultStrength: 100,
  },
  cutout: {
    label: 'Remove Background',
    icon: 'account-box-outline',
    description: 'Cuts out the main subject.',
    strengthLabel: 'Feather strength',
    defaultStrength: 20,
  },
};
