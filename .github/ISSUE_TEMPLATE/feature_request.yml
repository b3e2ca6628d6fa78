name: Feature request
description: Something that the app should do.
labels: [enhancement]
body:
  - type: textarea
    id: problem
    attributes:
      label: What is the user trying to do?
    validations:
      required: true
  - type: textarea
    id: proposal
    attributes:
      label: Proposed behaviour
      description: For a chat skill, give sentences that a user would type and the expected replies.
    validations:
      required: true
