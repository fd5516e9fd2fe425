import { QueryClient } from "@tanstack/react-query";

// "always": many queries read the stored map, and those that need the backend must fail, not wait.
export const appQueries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: "always" },
  },
});
