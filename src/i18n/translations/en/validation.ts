export const validation = {
  required: 'Fill this in.',
  tooLong: 'Use {{limit}} letters or fewer.',
  tooSmall: 'Enter {{limit}} or more.',
  email: 'Enter an e-mail address like name@gmail.com.',
  number: {
    empty: 'Enter a number.',
    not_a_number: 'Use digits only.',
    negative: 'The number cannot be below zero.',
    misplaced_comma: 'A comma is in the wrong place. Use a dot for decimals.',
    too_many_decimals: 'Use at most {{limit}} digits after the dot.',
    not_whole: 'Enter a whole number.',
    zero: 'Enter more than zero.',
    too_large: 'Enter {{limit}} or less.',
  },
} as const;
