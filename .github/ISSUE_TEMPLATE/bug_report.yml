name: Bug report
description: The app or the server does something wrong.
labels: [bug]
body:
  - type: textarea
    id: steps
    attributes:
      label: Steps to reproduce
      description: For a chat message, give the exact sentence. Leave out personal data, codes and tokens.
    validations:
      required: true
  - type: textarea
    id: result
    attributes:
      label: Expected and actual result
    validations:
      required: true
  - type: dropdown
    id: platform
    attributes:
      label: Platform
      multiple: true
      options: [Android, iOS, Browser preview, Server]
    validations:
      required: true
  - type: input
    id: version
    attributes:
      label: App version or commit, device and OS version
