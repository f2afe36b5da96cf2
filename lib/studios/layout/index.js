import PageStrip from './PageStrip';

export const layoutStudio = {
  id: 'layout',
  label: 'Layout',
  icon: 'book-open-outline',
  tools: [],
  Footer: PageStrip,
};
