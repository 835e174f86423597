export const DISCLAIMER =
  "Homeport alerts only your circle. It doesn't contact emergency services, and can't guarantee that help will come.";
