export const TodosScreen = () => null;
