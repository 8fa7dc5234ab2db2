export const halls = {
  title: "Halls",
  add: "Add hall",
  emptyTitle: "No halls yet",
  emptyMessage: "Add a hall to start keeping its calendar.",
  archived: "Archived",
  newTitle: "New hall",
  editTitle: "Edit hall",
  name: "Hall name",
  capacity: "Capacity",
  sessions: "Sessions",
  save: "Save hall",
  saved: "Hall saved",
};
