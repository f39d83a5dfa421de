package filestore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// The SDK sets no timeout of its own.
const s3RequestTimeout = time.Minute

// S3 is a Store in an S3-compatible bucket.
type S3 struct {
	client *s3.Client
	bucket string
}

// NewS3 returns a Store in an existing bucket. The endpoint, region and
// credentials come from the AWS SDK's standard environment variables and files.
func NewS3(ctx context.Context, bucket string) (*S3, error) {
	sdkConfig, err := config.LoadDefaultConfig(ctx,
		config.WithDefaultRegion("us-east-1"),
		config.WithHTTPClient(awshttp.NewBuildableClient().WithTimeout(s3RequestTimeout)),
	)
	if err != nil {
		return nil, fmt.Errorf("load AWS configuration for bucket %q: %w", bucket, err)
	}
	client := s3.NewFromConfig(sdkConfig, func(options *s3.Options) {
		// Services other than AWS often lack per-bucket host names and the newer checksum headers.
		if options.BaseEndpoint != nil {
			options.UsePathStyle = true
			options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
			options.ResponseChecksumValidation = aws.ResponseChecksumValidationWhenRequired
		}
	})
	return &S3{client: client, bucket: bucket}, nil
}

// Put implements Store.
func (s *S3) Put(ctx context.Context, key string, content []byte) error {
	if err := validateKey(key); err != nil {
		return err
	}
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: bytes.NewReader(content)})
	if err != nil {
		return fmt.Errorf("put file %q in bucket %q: %w", key, s.bucket, err)
	}
	return nil
}

// Get implements Store.
func (s *S3) Get(ctx context.Context, key string) ([]byte, error) {
	if err := validateKey(key); err != nil {
		return nil, err
	}
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get file %q from bucket %q: %w", key, s.bucket, err)
	}
	content, err := io.ReadAll(object.Body)
	if err = errors.Join(err, object.Body.Close()); err != nil {
		return nil, fmt.Errorf("read file %q from bucket %q: %w", key, s.bucket, err)
	}
	return content, nil
}
