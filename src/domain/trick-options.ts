import { type CatalogueTrick, listUnusedCatalogueTricks } from './catalogue/catalogue';
import { createLookupById } from './collections';
import type { Feature, Trick, TrickSelection } from './model';

export type TrickOptionsData = {
  storedTricks: Pick<Trick, 'id' | 'name' | 'difficulty'>[];
  /** `trickIds` are the tricks attempted on the feature, most attempted first. */
  feature: (Pick<Feature, 'type'> & { trickIds: string[] }) | null;
};

export type TrickOption = TrickSelection & { isFromCatalogue: boolean };

export type TrickOptionSection = { title: string; options: TrickOption[] };

function createRiderOption({ id, name, difficulty }: TrickSelection): TrickOption {
  return { id, name, difficulty, isFromCatalogue: false };
}

function createCatalogueOption({ name, difficulty }: CatalogueTrick): TrickOption {
  return { id: null, name, difficulty, isFromCatalogue: true };
}

/** The trick picker's non-empty sections, the likeliest first. Each trick is in exactly one. */
export function listTrickOptionSections(
  { storedTricks, feature }: TrickOptionsData,
  unsavedTricks: TrickSelection[],
): TrickOptionSection[] {
  const featureTricks = feature?.trickIds.map(createLookupById(storedTricks)) ?? [];
  const otherTricks = storedTricks.filter((trick) => !featureTricks.includes(trick));
  const catalogueTricks = listUnusedCatalogueTricks([...storedTricks, ...unsavedTricks]);
  const isSuitable = (trick: CatalogueTrick): boolean =>
    feature !== null && trick.featureTypes.includes(feature.type);
  const sections = [
    { title: 'Used on this feature', options: featureTricks.map(createRiderOption) },
    { title: 'Your tricks', options: [...unsavedTricks, ...otherTricks].map(createRiderOption) },
    {
      title: 'Catalogue: suits this feature',
      options: catalogueTricks.filter(isSuitable).map(createCatalogueOption),
    },
    {
      title: feature ? 'Catalogue: other tricks' : 'Catalogue',
      options: catalogueTricks.filter((trick) => !isSuitable(trick)).map(createCatalogueOption),
    },
  ];
  return sections.filter(({ options }) => options.length > 0);
}
