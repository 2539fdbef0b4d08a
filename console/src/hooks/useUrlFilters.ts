import { useSearchParams } from 'react-router';

interface UrlFilters {
  search: string;
  /** Returns undefined when the parameter is absent or is not one of `options`. */
  getOption: <Option extends string>(name: string, options: readonly Option[]) => Option | undefined;
  /** An empty value removes its parameter. */
  updateFilters: (changes: Record<string, string | null>) => void;
}

export function useUrlFilters(): UrlFilters {
  const [searchParams, setSearchParams] = useSearchParams();

  function updateFilters(changes: Record<string, string | null>): void {
    const nextParams = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value) {
        nextParams.set(name, value);
      } else {
        nextParams.delete(name);
      }
    }
    setSearchParams(nextParams, { replace: true });
  }

  return {
    search: searchParams.get('search') ?? '',
    getOption: (name, options) => options.find((option) => option === searchParams.get(name)),
    updateFilters,
  };
}
