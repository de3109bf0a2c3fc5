version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustruct_v5
    - gocritic
    - nilerr
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/apptest/**', '!$test']
          deny:
            - { pkg: alcove/server/dev, desc: production code must not import fakes }
        features:
          files:
            - '**/internal/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/app/**'
            - '!**/internal/apptest/**'
            - '!$test'
          deny:
            - { pkg: github.com/labstack/echo, desc: only httpapi uses Echo }
            - { pkg: alcove/server/internal/httpapi, desc: features do not use the generated types }
    # A text without one of its translations is an error.
    exhaustruct_v5:
      explicit-mode: true
      enforce-patterns: ['alcove/server/internal/i18n\.Text']
    testifylint:
      disable: [require-error]
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [alcove/server]
