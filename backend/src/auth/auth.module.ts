import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { ThrottlerModule, minutes } from '@nestjs/throttler';
import { Configuration } from '../configuration';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { CredentialsService } from './credentials.service';
import { PasswordAttemptsService } from './password-attempts.service';
import { ACCESS_TOKEN_AUDIENCE, SessionsService } from './sessions.service';

// Bounds the password hashing that one address can cause, far above what an office needs.
const MAX_SIGN_INS_PER_MINUTE = 600;

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [Configuration],
      useFactory: ({ jwtSecret }: Configuration) => ({
        secret: createSecretKey(jwtSecret, 'utf8'),
        signOptions: { expiresIn: '15m', audience: ACCESS_TOKEN_AUDIENCE },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    ThrottlerModule.forRoot({
      throttlers: [{ ttl: minutes(1), limit: MAX_SIGN_INS_PER_MINUTE }],
      errorMessage: 'Too many sign-ins from this network. Try again in a minute.',
    }),
  ],
  controllers: [AuthController],
  providers: [
    CredentialsService,
    PasswordAttemptsService,
    SessionsService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [JwtModule, SessionsService],
})
export class AuthModule {}
