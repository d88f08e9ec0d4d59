import { useSearchParams } from 'react-router';

/** Filters that live in the address, so that a view can be linked to and survives a reload. */
export const useFilters = <Name extends string>(defaults: Record<Name, string>) => {
  const [search, setSearch] = useSearchParams();
  const filters = { ...defaults };
  for (const name of Object.keys(defaults) as Name[]) filters[name] = search.get(name) ?? defaults[name];

  const setFilters = (changes: Partial<Record<Name, string>>) => {
    const next = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes) as [Name, string | undefined][]) {
      if (value === undefined || value === defaults[name]) next.delete(name);
      else next.set(name, value);
    }
    setSearch(next, { replace: true });
  };
  return [filters, setFilters] as const;
};
