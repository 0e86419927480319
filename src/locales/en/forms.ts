export const forms = {
  offline: 'Offline – saving needs the server.',
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you changed on this screen has not been saved.',
    discard: 'Discard changes',
    keep: 'Keep editing',
  },
  email: 'Email',
  emailInvalid: 'Enter an email address, such as name@company.com.',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{min}} characters.',
  passwordInvalid: 'Use between {{min}} and {{max}} characters.',
};
