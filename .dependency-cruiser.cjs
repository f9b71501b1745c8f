function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport('core-imports-no-other-package', { path: '^core/' }, { path: '^(app|server)/' }),
    forbidImport('core-does-no-io', { path: '^core/' }, { dependencyTypes: ['core'] }),
    forbidImport('app-does-not-import-server', { path: '^app/' }, { path: '^server/' }),
    forbidImport('server-does-not-import-app', { path: '^server/' }, { path: '^app/' }),
    forbidImport(
      'production-does-not-import-dev',
      { path: '^(core|server|app)/' },
      { path: '^(dev|e2e|bench|faults)/' },
    ),
    forbidImport(
      'only-entry-points-import-adapters',
      { path: '^(server|app)/src/' },
      { path: '^(server/adapters|app/native|app/web)/' },
    ),
    forbidImport(
      'features-meet-through-their-index',
      { path: '^((?:server|app)/src/features|core/src)/([^/]+)/' },
      { path: '^$1/[^/]+/', pathNot: ['^$1/$2/', '^$1/[^/]+/index\\.ts$'] },
    ),
    forbidImport(
      'mechanisms-import-no-feature',
      { path: '^(server|app)/src/(?!features/)[^/]+/' },
      { path: '^(server|app)/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^node_modules', '\\.(test|cases)\\.tsx?$', '^app/(android|ios)/'] },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
