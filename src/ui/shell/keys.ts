// None takes Alt with a character: a Mac types ñ, @ and # that way.
export const KEYS = {
  search: ['mod+k', '/'],
  addMeeting: ['n'],
  next: ['alt+ArrowDown', 'j'],
  previous: ['alt+ArrowUp', 'k'],
  catchUp: ['c'],
  meetings: ['1'],
  todos: ['2'],
  settings: ['mod+,', '3'],
  list: ['?'],
};

export const LISTED_KEYS: [label: string, keys: string[]][] = [
  ['Search', KEYS.search],
  ['Add a meeting', KEYS.addMeeting],
  ['Next meeting', KEYS.next],
  ['Previous meeting', KEYS.previous],
  ['Catch up', KEYS.catchUp],
  ['Undo a deletion or dismissal', ['mod+z']],
  ['Meetings', KEYS.meetings],
  ['To-dos', KEYS.todos],
  ['Settings', KEYS.settings],
  ['This list', KEYS.list],
];
