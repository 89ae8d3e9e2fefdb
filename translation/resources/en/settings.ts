export const settings = {
  title: 'Settings',
  language: 'Language',
  units: 'Units',
  unitSystems: {
    metric: 'Metric (m, °C)',
    imperial: 'Imperial (ft, °F)',
  },
  homeHemisphere: 'Home hemisphere',
};
