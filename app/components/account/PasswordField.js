import { useState } from 'react'

import { LIMITS } from '../../../domain/limits'
import Field from '../core/Field'
import IconButton from '../core/IconButton'

export default function PasswordField({ isNew, ...props }) {
  const [isShown, setIsShown] = useState(false)

  return (
    <Field
      label='Password'
      hint={isNew && `At least ${LIMITS.password.min} characters`}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='go'
      accessory={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what is typed' : 'Show what is typed'}
          color='olive'
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  )
}
