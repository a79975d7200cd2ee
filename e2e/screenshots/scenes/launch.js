const scenes = [
  {
    name: 'launch',
    run: page => page.getByRole('button').first().waitFor(),
  },
];

module.exports = { scenes };
