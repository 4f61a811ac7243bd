import { CATEGORIES } from '@doorstep/core/categories';
import { useTranslation } from 'react-i18next';
import { FormChips, QueryState } from '../../components';
import { useCities } from '../../queries/cities';

/** A form's `cityId` and `skills`. A city that is not open yet is listed too, since its crew is hired first. */
export function WorkFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <QueryState query={useCities()} compact>
        {({ items }) => (
          <FormChips
            control={control}
            name="cityId"
            label={t('mechanics.city')}
            options={items.map((city) => ({ value: city.id, label: city.name }))}
          />
        )}
      </QueryState>
      <FormChips
        multiple
        control={control}
        name="skills"
        label={t('mechanics.skills')}
        options={CATEGORIES.map((category) => ({ value: category, label: t(`services.categories.${category}`) }))}
      />
    </>
  );
}

export function useSkillNames(skills) {
  const { t } = useTranslation();
  if (skills.length === CATEGORIES.length) return t('mechanics.allSkills');
  return skills.map((category) => t(`services.categories.${category}`)).join(', ');
}
